<resources>
    <string name="app_name">Markwell</string>
</resources>
