import './src/format/intlPolyfills';
import { registerRootComponent } from 'expo';
import { config } from 'zod';
import { App } from './src/App';

// The server's content security policy forbids the eval that zod would otherwise try.
config({ jitless: true });

registerRootComponent(App);
