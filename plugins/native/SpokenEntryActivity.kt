package app.plumlet.voice

import android.app.Activity
import android.content.Intent
import android.os.Bundle
import android.widget.Toast
import java.io.File
import java.io.IOException
import java.text.SimpleDateFormat
import java.util.Date
import java.util.Locale
import java.util.UUID
import org.json.JSONObject

/**
 * Turns a shortcut's link into a note in the voice inbox, then opens the app, which files it.
 * Android hands an activity its link again when it is restored, so the main one never gets these.
 * core/care/spokenEntry.ts describes the note.
 */
class SpokenEntryActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val isRedelivered =
      savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    // Any app can send a link, and one like "a:b" throws when asked for its query.
    val action = intent.data?.takeIf { it.isHierarchical }?.getQueryParameter("action")
    if (action != null && !isRedelivered && !leaveNote(action)) {
      Toast.makeText(this, "Nothing was logged. Open your baby’s garden first.", Toast.LENGTH_LONG).show()
    }
    packageManager.getLaunchIntentForPackage(packageName)?.let { startActivity(it) }
    finish()
  }

  private fun leaveNote(action: String): Boolean =
    try {
      val inbox = File(filesDir, "voice-inbox")
      val id = UUID.randomUUID().toString()
      val note =
        JSONObject()
          .put("id", id)
          .put("userId", File(inbox, "listener").readText())
          .put("action", action)
          // The assistant comes in by an exported alias, and so can any other app.
          .put("needsConfirming", intent.component?.className != javaClass.name)
          .put("spokenAt", SimpleDateFormat("yyyy-MM-dd'T'HH:mm:ssXXX", Locale.US).format(Date()))
      val partial = File(inbox, "$id.partial")
      partial.writeText(note.toString())
      partial.renameTo(File(inbox, "$id.json"))
    } catch (error: IOException) {
      false
    }
}
