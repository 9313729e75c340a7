// Health Connect reports only a package name, and the library cannot read an app's label.
const NAME_BY_PACKAGE: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.fitnesskeeper.runkeeper.pro': 'Runkeeper',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.nike.plusgps': 'Nike Run Club',
  'com.onepeloton.callisto': 'Peloton',
  'com.ouraring.oura': 'Oura',
  'com.runtastic.android': 'adidas Running',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.stt.android.suunto': 'Suunto',
  'com.wahoofitness.fitness': 'Wahoo',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'com.yf.smart.coros.dist': 'COROS',
  'fi.polar.polarflow': 'Polar Flow',
  'nl.appyhapps.healthsync': 'Health Sync',
};

/** An unlisted package is named after its vendor segment: `com.strava` gives "Strava". */
export function getSourceName(packageName: string): string {
  const vendor = packageName.split('.')[1] ?? packageName;
  return NAME_BY_PACKAGE[packageName] ?? vendor.charAt(0).toUpperCase() + vendor.slice(1);
}
