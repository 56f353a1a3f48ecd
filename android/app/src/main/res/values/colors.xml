<resources>
    <color name="logo_background">#526674</color>
    <color name="primary">#526674</color>
    <color name="screen">#F8F9FA</color>
</resources>
