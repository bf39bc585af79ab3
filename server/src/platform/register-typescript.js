// Preloaded by worker threads when the server runs from source, because they do not inherit a module loader.
import { register } from 'tsx/esm/api';

register();
