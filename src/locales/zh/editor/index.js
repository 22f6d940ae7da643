import accounts from './accounts';
import overview from './overview';
import errors from './errors';
import forms from './forms';
import timetables from './timetables';
import types from './types';

export default { ...accounts, ...overview, ...errors, ...forms, ...timetables, types };
