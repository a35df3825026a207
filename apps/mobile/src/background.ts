import { carPresenter, driver } from '@/driver';
import { CarMap } from '@/features/car/CarMap';
import '@/language';
import { serveCarDisplay } from '@/platform/car';
import { onBackgroundLaunch } from '@/platform/location';

onBackgroundLaunch(() => driver.start());
serveCarDisplay(carPresenter, CarMap);
