// A module runs when it is first used, but a saved store must exist by the time they are loaded.
import "./account";
import "./draft";
import "./guests";
import "./live";
import "./notices";
import "./passes";
import "./preferences";
import "./send-again";
