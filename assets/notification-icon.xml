<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="720" android:viewportHeight="720">
  <group android:pivotX="360" android:pivotY="360" android:rotation="0">
    <path android:fillColor="#FFFFFF" android:pathData="M329,239 L444,41 A330,330 0 0 1 667,239 Z" />
  </group>
  <group android:pivotX="360" android:pivotY="360" android:rotation="60">
    <path android:fillColor="#FFFFFF" android:pathData="M329,239 L444,41 A330,330 0 0 1 667,239 Z" />
  </group>
  <group android:pivotX="360" android:pivotY="360" android:rotation="120">
    <path android:fillColor="#FFFFFF" android:pathData="M329,239 L444,41 A330,330 0 0 1 667,239 Z" />
  </group>
  <group android:pivotX="360" android:pivotY="360" android:rotation="180">
    <path android:fillColor="#FFFFFF" android:pathData="M329,239 L444,41 A330,330 0 0 1 667,239 Z" />
  </group>
  <group android:pivotX="360" android:pivotY="360" android:rotation="240">
    <path android:fillColor="#FFFFFF" android:pathData="M329,239 L444,41 A330,330 0 0 1 667,239 Z" />
  </group>
  <group android:pivotX="360" android:pivotY="360" android:rotation="300">
    <path android:fillColor="#FFFFFF" android:pathData="M329,239 L444,41 A330,330 0 0 1 667,239 Z" />
  </group>
</vector>
