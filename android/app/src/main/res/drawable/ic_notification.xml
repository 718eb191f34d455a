<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="58"
    android:viewportHeight="58">
    <group android:translateX="-25" android:translateY="-25">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M58.5,27 L42,50.5 H52.5 L49.5,66 L66,42.5 H55.5 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:pathData="M35,77.5 A34,34 0 0 1 73,77.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
