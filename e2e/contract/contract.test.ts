// One file, so that all the stories share one server.
import './stories/accounts';
import './stories/books';
import './stories/delivery';
import './stories/notifications';
import './stories/orders';
import './stories/receiving';
import './stories/stock';
