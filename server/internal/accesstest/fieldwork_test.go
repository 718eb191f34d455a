package accesstest

var fieldworkCases = accessCases{}
