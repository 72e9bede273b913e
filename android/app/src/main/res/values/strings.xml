<resources>
    <string name="app_name">Eye Test</string>
</resources>
