// A module runs when it is first used, but each saved store and each kind of action must exist by
// the time that saved state is loaded.
import "@/stores/session/account";
import "@/stores/draft/draft";
import "@/stores/actions/record";
import "@/stores/guests/deletion";
import "@/stores/guests/guests";
import "./sync-loop";
import "@/stores/passes/dismissals";
import "@/stores/passes/passes";
import "@/stores/session/preferences";
import "@/stores/guests/send-again";
