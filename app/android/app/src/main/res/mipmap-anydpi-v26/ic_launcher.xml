<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/screen" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
