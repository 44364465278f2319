<resources>
    <string name="app_name">Sankalp</string>
</resources>
