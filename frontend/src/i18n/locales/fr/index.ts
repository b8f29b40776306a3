import auth from './auth.json';
import calls from './calls.json';
import check from './check.json';
import common from './common.json';
import errors from './errors.json';
import history from './history.json';
import menu from './menu.json';
import orders from './orders.json';
import printer from './printer.json';
import qrCodes from './qrCodes.json';
import settings from './settings.json';
import staff from './staff.json';
import sync from './sync.json';
import tables from './tables.json';
import tickets from './tickets.json';
import transfers from './transfers.json';

export const fr = {
  auth,
  calls,
  check,
  common,
  errors,
  history,
  menu,
  orders,
  printer,
  qrCodes,
  settings,
  staff,
  sync,
  tables,
  tickets,
  transfers,
};
