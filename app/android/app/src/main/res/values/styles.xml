<resources>

    <!-- Dark whatever the phone is set to. The window background is also the launch screen. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/screen</item>
        <item name="colorAccent">@color/amber</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

</resources>
