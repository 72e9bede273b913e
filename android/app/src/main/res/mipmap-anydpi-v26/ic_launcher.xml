<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@drawable/icon_ground" />
    <foreground android:drawable="@drawable/icon_eye" />
    <monochrome android:drawable="@drawable/icon_themed" />
</adaptive-icon>
