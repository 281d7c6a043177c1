<resources>
    <string name="app_name">Noticlair</string>
</resources>
