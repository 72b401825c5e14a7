<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-12" android:translateY="-10">
        <path
            android:pathData="M21,17v30M21,33c11,0 18,-4 22,-13M21,33c11,0 18,4 22,12"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M38.5,19a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0M38.5,45a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0" />
    </group>
</vector>
