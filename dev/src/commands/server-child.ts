import {runAsChild} from './child';
import {startSampleServer} from './sample-server';

runAsChild(startSampleServer);
