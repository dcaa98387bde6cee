<resources>
    <color name="screen">#0F0318</color>
    <color name="amber">#FFB444</color>
</resources>
