package accesstest

var accountCases = accessCases{}
