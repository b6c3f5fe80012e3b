// A module runs when it is first used, but a saved store must exist by the time they are loaded.
import "@/stores/session/account";
import "@/stores/draft/draft";
import "@/stores/guests/guests";
import "./sync-loop";
import "@/stores/passes/notices";
import "@/stores/passes/passes";
import "@/stores/session/preferences";
import "@/stores/guests/send-again";
