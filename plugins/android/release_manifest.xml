<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>

  <!-- Added by Firebase Messaging, a dependency of expo-notifications that only remote push uses. -->
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
  <uses-permission android:name="android.permission.WAKE_LOCK" tools:node="remove"/>

  <application>
    <!-- Firebase's entry points: without them it neither initializes nor receives messages. -->
    <provider android:name="com.google.firebase.provider.FirebaseInitProvider"
      android:authorities="${applicationId}.firebaseinitprovider" tools:node="remove"/>
    <receiver android:name="com.google.firebase.iid.FirebaseInstanceIdReceiver" tools:node="remove"/>
    <service android:name="com.google.firebase.messaging.FirebaseMessagingService" tools:node="remove"/>
    <service android:name="expo.modules.notifications.service.ExpoFirebaseMessagingService" tools:node="remove"/>
  </application>
</manifest>
