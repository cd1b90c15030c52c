export * from './article';
export * from './articles';
export * from './guideSearch';
export * from './screenArticles';
