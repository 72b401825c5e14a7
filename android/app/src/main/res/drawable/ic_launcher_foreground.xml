<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="21" android:translateY="22">
        <path
            android:pathData="M21,17v30M21,33c11,0 18,-4 22,-13M21,33c11,0 18,4 22,12"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#6EE7B7"
            android:pathData="M38.5,19a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38.5,45a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0" />
    </group>
</vector>
