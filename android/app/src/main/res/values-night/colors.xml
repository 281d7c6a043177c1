<resources>
    <color name="accent">#7DB9FF</color>
    <color name="launch_background">#322A8C</color>
</resources>
