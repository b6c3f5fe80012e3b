// A module runs when it is first used, but each saved store and each kind of action must exist by
// the time that saved state is loaded.
import "@/stores/actions/record";
import "@/stores/draft/creation";
import "@/stores/draft/draft";
import "@/stores/draft/pass-types";
import "@/stores/draft/released-draft";
import "@/stores/guests/deletion";
import "@/stores/guests/guests";
import "@/stores/guests/send-again";
import "@/stores/passes/dismissals";
import "@/stores/passes/keyed-actions";
import "@/stores/passes/passes";
import "@/stores/session/account";
import "@/stores/session/preferences";
import "./sync-loop";
