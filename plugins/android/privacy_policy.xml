<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="privacy_policy"><big><big><b>Your privacy in Laurel</b></big></big>
    \n\n<b>What Laurel reads</b>
    \nLaurel reads your workouts, routes, heart rate, distance and energy from Health Connect to
    build your diary, streaks and charts. If you allow it, Laurel also reads your past workouts, and
    new ones while it is closed. It never changes anything in Health Connect.
    \n\n<b>Where it stays</b>
    \nYour diary is stored only on this phone. Laurel has no account, server, advertising or
    analytics, and is left out of cloud backups. Your diary leaves the phone only when you share,
    export or back it up yourself.
    \n\n<b>Maps</b>
    \nMap images come from Google, which receives the area that you view, your IP address, details
    of your phone and an identifier.
    \n\n<b>Deleting your data</b>
    \nYou can withdraw access in Health Connect at any time. Laurel keeps what it has imported until
    you choose Delete all app data in its Settings, or uninstall it.</string>
</resources>
