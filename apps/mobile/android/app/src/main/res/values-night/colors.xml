<resources>
    <color name="primary">#4CC9BE</color>
    <color name="screen_background">#111819</color>
</resources>
