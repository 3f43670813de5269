import { createApp } from '@pleat/app/App.tsx';
import { registerRootComponent } from 'expo';
import { createBrowserDevice } from './browserDevice.ts';
import PhoneFrame, { needsPhoneFrame } from './PhoneFrame.tsx';

registerRootComponent(needsPhoneFrame() ? PhoneFrame : createApp(createBrowserDevice()));
