<!-- The strokes of src/assets/logo.svg, in the central 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path
            android:pathData="M65,29 a25.5,25.5 0 1,0 0,38"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
        <path
            android:pathData="M50,39 v18 M41,48 h18"
            android:strokeColor="#2ECA7F"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
