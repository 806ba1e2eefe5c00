<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#1A1A2E"
        android:fillType="evenOdd"
        android:pathData="M40.5,33H52V43H33.5L38,34.5Q38.8,33 40.5,33ZM67.5,33H56V43H74.5L70,34.5Q69.2,33 67.5,33ZM33,46H75V71Q75,75 71,75H37Q33,75 33,71ZM42.6,60.6L45.8,57.4L51.2,62.8L62.2,51.8L65.4,55L51.2,69.2Z" />
</vector>
