package accesstest

var reportCases = accessCases{}
