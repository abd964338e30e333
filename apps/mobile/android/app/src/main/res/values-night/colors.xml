<resources>
    <color name="accent">#409CFF</color>
    <color name="background">#000000</color>
    <color name="launch_background">#000000</color>
</resources>
