<resources>
    <color name="window_background">#FFFFFF</color>
    <color name="accent">#007D4D</color>
</resources>
