import access from './access';
import common from './common';
import errors from './errors';
import fields from './fields';
import forms from './forms';
import handovers from './handovers';
import home from './home';
import inspection from './inspection';
import labels from './labels';
import map from './map';
import profile from './profile';
import records from './records';
import reports from './reports';
import search from './search';
import sync from './sync';
import trace from './trace';

export default {
  access,
  common,
  errors,
  fields,
  forms,
  handovers,
  home,
  inspection,
  labels,
  map,
  profile,
  records,
  reports,
  search,
  sync,
  trace,
};
