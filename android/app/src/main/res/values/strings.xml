<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Cueline</string>

    <string name="overlay_channel_name">Floating lyrics</string>
    <string name="overlay_title">Floating lyrics are on</string>
    <string name="overlay_text">Tap to open Cueline.</string>
    <string name="overlay_locked_title">Floating lyrics are locked</string>
    <string name="overlay_locked_text">Touches go to the app below.</string>
    <string name="overlay_hide_action">Hide</string>
    <string name="overlay_unlock_action">Unlock</string>

    <string name="revocation_channel_name">Permissions</string>
    <string name="revocation_title">Floating lyrics have stopped</string>
    <string name="revocation_text">A permission was turned off. Tap to allow it again.</string>
</resources>
