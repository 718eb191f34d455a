<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFC53D"
        android:pathData="M58.5,27 L42,50.5 H52.5 L49.5,66 L66,42.5 H55.5 Z"
        android:strokeColor="#FFC53D"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M35,77.5 A34,34 0 0 1 73,77.5"
        android:strokeColor="#F4F6FA"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
</vector>
