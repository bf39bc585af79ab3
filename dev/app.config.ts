import appConfig from '../app/app.json';

// Asset paths in app.json start with ../app, so they resolve from this directory too.
export default appConfig.expo;
