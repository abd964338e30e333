<resources>
    <color name="accent">#0064DC</color>
    <color name="background">#FFFFFF</color>
    <color name="icon_background">#0064DC</color>
    <color name="launch_background">#0064DC</color>
</resources>
