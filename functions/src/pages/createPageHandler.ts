import express, {type Express} from 'express';
import type {Services} from '../services';
import {createAssociationRoutes} from './associationRoutes';

export function createPageHandler(services: Services): Express {
  return express().use(createAssociationRoutes(services.config));
}
