import { CarPresenter, Driver } from '@convoy/client';
import { devicePorts } from '@/platform/ports';
import { DEFAULT_SERVER_URL } from '@/platform/server';

/** This phone's driver. It lives outside React, since the location task and the car display have no screen. */
export const driver = new Driver(devicePorts, DEFAULT_SERVER_URL);

export const carPresenter = new CarPresenter(driver);
