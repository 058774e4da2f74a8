package app.plumlet.health

import android.app.Activity
import android.content.ActivityNotFoundException
import android.content.Intent
import android.content.pm.PackageManager
import android.net.Uri
import android.os.Bundle
import android.widget.Toast

/** What Health Connect's link to the privacy policy opens. It hands the page to the browser. */
class PrivacyPolicyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val settings = packageManager.getApplicationInfo(packageName, PackageManager.GET_META_DATA).metaData
    val url = settings.getString("app.plumlet.PRIVACY_POLICY").orEmpty()
    try {
      startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(url)))
    } catch (error: ActivityNotFoundException) {
      Toast.makeText(this, "See Plumlet’s Settings, under Who can read what.", Toast.LENGTH_LONG).show()
    }
    finish()
  }
}
