package accesstest

var monitoringCases = accessCases{}
