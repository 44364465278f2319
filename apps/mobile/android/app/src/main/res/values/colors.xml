<resources>
    <color name="icon_background">#2B3A7A</color>
    <color name="primary">#0B7A75</color>
    <color name="screen_background">#FFFFFF</color>
    <color name="bootsplash_background">#2b3a7a</color>
</resources>
