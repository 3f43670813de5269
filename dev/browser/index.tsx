import { createApp } from '@pleat/app/App.tsx';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createBrowserDevice } from './browserDevice.ts';
import PhoneFrame, { needsPhoneFrame } from './PhoneFrame.tsx';

// A provider's sign-in page comes back to this address in a popup, which only passes the result on.
if (maybeCompleteAuthSession().type !== 'success') {
  registerRootComponent(needsPhoneFrame() ? PhoneFrame : createApp(createBrowserDevice()));
}
