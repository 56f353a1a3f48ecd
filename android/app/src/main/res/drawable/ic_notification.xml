<!-- The strokes of src/assets/logo.svg. Android uses only their shape. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-10" android:translateY="-14">
        <path
            android:pathData="M65,29 a25.5,25.5 0 1,0 0,38"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
        <path
            android:pathData="M50,39 v18 M41,48 h18"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
