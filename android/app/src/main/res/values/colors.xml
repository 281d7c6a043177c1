<resources>
    <color name="accent">#1568C9</color>
    <color name="icon_background">#4B3FC9</color>
    <color name="launch_background">#4B3FC9</color>
</resources>
