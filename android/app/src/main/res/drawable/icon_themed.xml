<!-- Written by scripts/DrawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M5 36A34.79 34.79 0 0 1 67 36A34.79 34.79 0 0 1 5 36ZM50.697 33A15 15 0 1 0 50.697 39H44.485A9 9 0 1 1 44.485 33ZM32 36A4 4 0 0 1 40 36A4 4 0 0 1 32 36Z" />
    </group>
</vector>
