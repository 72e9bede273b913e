<!-- Written by scripts/DrawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#1db3b3" android:fillType="evenOdd" android:pathData="M0 0H72V72H0Z" />
    </group>
</vector>
