<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-28" android:translateY="-28">
        <path android:fillColor="#FFFFFF" android:pathData="M37.4,33H70.6Q72,33 72.5,34.3L77,46A5.75,5.75 0 0 1 65.5,46A5.75,5.75 0 0 1 54,46A5.75,5.75 0 0 1 42.5,46A5.75,5.75 0 0 1 31,46L35.5,34.3Q36,33 37.4,33Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M35,54.1A8.25,8.25 0 0 0 42.5,51.9A8.25,8.25 0 0 0 54,51.9A8.25,8.25 0 0 0 65.5,51.9A8.25,8.25 0 0 0 73,54.1V73Q73,75 71,75H68V60.5Q68,59 66.5,59H59.5Q58,59 58,60.5V75H37Q35,75 35,73ZM41.5,59Q40,59 40,60.5V67.5Q40,69 41.5,69H51.5Q53,69 53,67.5V60.5Q53,59 51.5,59Z" />
    </group>
</vector>
