<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">#147b7b</item>
        <item name="android:windowBackground">@android:color/white</item>
        <item name="android:statusBarColor">@android:color/white</item>
        <item name="android:windowLightStatusBar">true</item>

        <!-- Darkened letters or plates would give a false result. Forced dark mode skips a theme that denies being light. -->
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:isLightTheme">false</item>

        <!-- Fields draw their own outline, and AppCompat's underline can crash React Native's TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>
</resources>
