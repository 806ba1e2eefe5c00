// One file, so that all the stories share one server.
import './stories/accounts';
import './stories/orders';
