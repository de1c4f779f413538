// The builders import the app's ES modules, which Node loads only through Babel.
require('@babel/register');

require('./buildContent').buildContent();
