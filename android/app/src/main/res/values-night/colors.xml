<resources>
    <color name="primary">#A9BECD</color>
    <color name="screen">#111416</color>
</resources>
