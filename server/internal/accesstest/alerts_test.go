package accesstest

var alertCases = accessCases{}
